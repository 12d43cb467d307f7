/** In points, 72 to the inch. */
export interface PageSize {
  width: number;
  height: number;
}

/** Opens the system's print dialog. Closing it without printing is no error. The HTML's `@page` rule names the same size. */
export type PrintHtml = (html: string, pageSize: PageSize) => Promise<void>;

/** Removes what printing and sharing left on the device, which names customers and prices. */
export type ForgetPrinted = () => void;
