import { openHiddenFrame, type HiddenFrame } from '../hiddenFrame';

/** Opening a frame and its fonts takes as long as all the rest, so the last one is kept, empty, for a document of the same style. */
let spare: { styles: string; frame: HiddenFrame } | undefined;

/** Lets `read` look at the document as the browser lays it out. */
export async function withLayout<T>(html: string, read: (view: Window) => Promise<T>): Promise<T> {
  const bodyAt = html.indexOf('<body>');
  const styles = html.slice(html.indexOf('<style>'), bodyAt);
  const reused = spare?.styles === styles ? spare.frame : undefined;
  if (reused) spare = undefined;
  const frame = reused ?? (await openHiddenFrame(styles));
  try {
    frame.view.document.body.innerHTML = html.slice(bodyAt);
    return await read(frame.view);
  } finally {
    frame.view.document.body.replaceChildren();
    spare?.frame.remove();
    spare = { styles, frame };
  }
}
