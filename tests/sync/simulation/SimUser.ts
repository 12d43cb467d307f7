import { RuleError } from '@quotation/domain/errors';
import type { LineInput } from '@quotation/domain/records/line';
import { nextStages } from '@quotation/domain/records/purchaseOrder';
import { reachedAt } from '@quotation/domain/records/quotationStatus';
import type { DeviceStore } from '@/services/sync/DeviceStore';
import { StorageError } from '@/services/sync/StorageError';
import type { UnsentRecord } from '@/services/sync/types';
import type { Dice } from './Dice';
import type { Everything, Promises } from './Promises';

/** Each device has a field of its own, whose last saved value must therefore be the one that stays. */
const OWN_FIELDS = ['brand', 'size', 'finish'] as const;
const FEW_SKUS = ['A', 'B', 'C', 'D', 'E'];

interface OpenEditor {
  id: string;
  baseUpdatedAt: string;
  customerId: string | null;
  lines: LineInput[];
}

/** Works at random on one device. An edit only ever adds a line, so a line that no quotation has is a lost edit. */
export class SimUser {
  private editor: OpenEditor | undefined;
  private marks = 0;

  constructor(
    private readonly device: number,
    private readonly dice: Dice,
    private readonly promises: Promises,
  ) {}

  /** A save that is refused on the spot has promised nothing. */
  async act(store: DeviceStore): Promise<void> {
    const { addProduct, editProduct, addCustomer, addDraft, openDraft, saveDraft, markSent, answer, order, moveOrder, resolve } =
      this;
    const quoting = [addDraft, openDraft, openDraft, openDraft, saveDraft, saveDraft, saveDraft, saveDraft, markSent, markSent];
    const action = this.dice.pick([
      addProduct,
      editProduct,
      editProduct,
      editProduct,
      addCustomer,
      ...quoting,
      answer,
      answer,
      order,
      order,
      moveOrder,
      resolve,
    ]);
    try {
      await action?.call(this, store);
    } catch (error) {
      if (!(error instanceof RuleError || error instanceof StorageError)) throw error;
    }
  }

  async settle(store: DeviceStore, { resource, id, state, copyable }: UnsentRecord): Promise<void> {
    if (state.state !== 'failed') return;
    if (state.problem.code === 'stale') this.promises.assertColleagueEdited(id);
    // Lines are never given up. All else that waited on the record is, now that the user has seen it fail.
    const printedAs = store.row('quotations', id)?.printedAsId ?? id;
    for (const what of ['the record', 'the field', 'the status', 'the answer']) {
      for (const known of [id, printedAs]) this.promises.lift(this.device, known, what);
    }
    if (this.editor?.id === id) this.editor = undefined;
    await (copyable ? store.keepAsCopy(id) : store.discard(resource, id));
  }

  private promise(id: string, what: string, kept: (server: Everything) => boolean): void {
    this.promises.add({ device: this.device, id, what, kept });
  }

  private mark(): string {
    return `${this.device}.${++this.marks}`;
  }

  private async addProduct(store: DeviceStore): Promise<void> {
    const { id } = await store.create('products', { id: this.dice.id(), name: 'Tile', price: 5, sku: this.dice.pick(FEW_SKUS) });
    this.promise(id, 'the record', ({ products }) => products.some((product) => product.id === id));
  }

  private async editProduct(store: DeviceStore): Promise<void> {
    const id = this.dice.pick(store.rows('products').slice(0, this.dice.chance(60) ? 1 : undefined))?.id;
    if (!id) return;
    const [field = 'brand', value] = [OWN_FIELDS[this.device], this.mark()];
    this.promises.lift(this.device, id, 'the field');
    const sku = this.dice.chance(30) ? this.dice.pick([...FEW_SKUS, value]) : undefined;
    await store.update('products', id, { [field]: value, sku, price: this.marks });
    this.promise(id, 'the field', ({ products }) => products.some((product) => product.id === id && product[field] === value));
  }

  private async addCustomer(store: DeviceStore): Promise<void> {
    const { id } = await store.create('customers', { id: this.dice.id(), name: this.mark() });
    this.promise(id, 'the record', ({ customers }) => customers.some((customer) => customer.id === id));
  }

  private newLine(): LineInput {
    return { id: this.dice.id(), nameSnapshot: this.mark(), unit: 'box', unitPrice: 50, coverageSqftPerBox: 15, areaSqft: 100 };
  }

  private promiseLine(id: string, { nameSnapshot }: LineInput): void {
    const has = ({ lines }: { lines: LineInput[] }): boolean => lines.some((line) => line.nameSnapshot === nameSnapshot);
    this.promise(id, `line ${nameSnapshot}`, ({ quotations }) => quotations.some(has));
  }

  private async addDraft(store: DeviceStore): Promise<void> {
    const [id, line] = [this.dice.id(), this.newLine()];
    const customerId = this.dice.pick(store.rows('customers'))?.id ?? null;
    this.promises.noteAuthor(id, this.device);
    const { updatedAt } = await store.create('quotations', { id, customerId, lines: [line] });
    this.promiseLine(id, line);
    this.promise(id, 'the record', ({ quotations }) => quotations.some((one) => one.id === id));
    this.editor = { id, baseUpdatedAt: updatedAt, customerId, lines: [line] };
  }

  private async openDraft(store: DeviceStore): Promise<void> {
    const id = this.dice.pick(store.rows('quotations').filter(({ status }) => status === 'draft'))?.id;
    const found = id ? await store.lookUp('quotations', id) : undefined;
    if (found?.state !== 'ready' || found.record.status !== 'draft') return;
    const { updatedAt, customerId, lines } = found.record;
    this.editor = { id: found.record.id, baseUpdatedAt: updatedAt, customerId, lines };
  }

  /** The editor stays open with the base that it began from, as a real one may. */
  private async saveDraft(store: DeviceStore, status?: 'sent'): Promise<void> {
    const { editor } = this;
    if (!editor || !store.row('quotations', editor.id)) return;
    const line = this.newLine();
    editor.lines = [...editor.lines, line];
    if (!editor.customerId || this.dice.chance(20)) editor.customerId = this.dice.pick(store.rows('customers'))?.id ?? null;
    const { id, ...content } = editor;
    this.promises.noteAuthor(id, this.device);
    if (status) this.editor = undefined;
    const saved = await store.update('quotations', id, { ...content, status });
    if (saved.id !== id) this.editor = undefined;
    this.promiseLine(saved.id, line);
    if (!status) return;
    this.promise(saved.id, 'the status', ({ quotations }) =>
      quotations.some(
        (one) => reachedAt(one, 'sent') && one.lines.at(-1)?.id === line.id && [one.id, one.printedAsId].includes(id),
      ),
    );
  }

  private markSent(store: DeviceStore): Promise<void> {
    return this.saveDraft(store, 'sent');
  }

  private async answer(store: DeviceStore): Promise<void> {
    const id = this.dice.pick(store.rows('quotations').filter(({ status }) => status === 'sent'))?.id;
    if (!id) return;
    const status = this.dice.chance(80) ? 'accepted' : 'rejected';
    await store.update('quotations', id, { status });
    this.promise(id, 'the answer', ({ quotations }) =>
      quotations.some((one) => [one.id, one.printedAsId].includes(id) && one.status === status),
    );
  }

  private async order(store: DeviceStore): Promise<void> {
    const quotationId = this.dice.pick(store.rows('quotations').filter(({ status }) => status === 'accepted'))?.id;
    if (!quotationId) return;
    const { id } = await store.create('purchase-orders', { id: this.dice.id(), quotationId, advance: 10 });
    this.promise(id, 'the record', (server) => server['purchase-orders'].some((order) => order.id === id));
  }

  private async moveOrder(store: DeviceStore): Promise<void> {
    const order = this.dice.pick(store.rows('purchase-orders'));
    if (order)
      await store.update('purchase-orders', order.id, { status: this.dice.pick(nextStages(order.status)), advance: this.marks });
  }

  private async resolve(store: DeviceStore): Promise<void> {
    await store.load();
    const failed = this.dice.pick(store.unsent().filter(({ state }) => state.state === 'failed'));
    if (failed) await (this.dice.chance(30) ? store.retry(failed.resource, failed.id) : this.settle(store, failed));
  }
}
