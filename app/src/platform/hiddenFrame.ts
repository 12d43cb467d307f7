export interface HiddenFrame {
  view: Window;
  remove(): void;
}

/** Web only: lays a document out off the screen, and resolves once its pictures and fonts are ready. */
export async function openHiddenFrame(html: string): Promise<HiddenFrame> {
  const frame = Object.assign(document.createElement('iframe'), {
    srcdoc: html,
    title: 'Document',
    tabIndex: -1,
    ariaHidden: 'true',
  });
  frame.style.cssText = 'position:fixed;top:0;left:-10000px;width:900px;height:1200px;border:0';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  const view = frame.contentWindow as Window;
  await Promise.all([...view.document.fonts].map((font) => font.load()));
  return { view, remove: () => frame.remove() };
}
