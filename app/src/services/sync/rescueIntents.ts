import type { Records, Resource } from '@quotation/domain/api';
import type { OrderStage, PurchaseOrder } from '@quotation/domain/records/purchaseOrder';
import { sameContent, type Quotation } from '@quotation/domain/records/quotation';
import { withoutExpiry } from '@quotation/domain/records/quotationStatus';
import type { Intent } from './queuedWrite';
import { answerIntent, draftIntent, editIntent, sendingIntent } from './quotationIntents';
import { differences, type AnyRecord, type Fields } from './resources';

const STAGES_TO: Record<OrderStage, readonly OrderStage[]> = {
  open: [],
  confirmed: ['confirmed'],
  delivered: ['confirmed', 'delivered'],
  closed: ['confirmed', 'delivered', 'closed'],
  cancelled: ['cancelled'],
};

/** The server moves these by itself, so they must not count as a difference. */
export function withoutCounters(record: object): Fields {
  const { updatedAt, nextQuoteNo, nextOrderNo, ...rest } = record as Fields;
  return rest;
}

function plainRescue(resource: Resource, mine: AnyRecord, theirs: AnyRecord | undefined, fields: object = mine): Intent[] {
  const { id, createdAt } = mine;
  const own = withoutCounters(fields);
  if (!theirs) return [{ resource, id, kind: 'create', body: { ...own, id, createdAt }, effect: { ...mine } }];
  const body = mine.updatedAt > theirs.updatedAt ? differences(theirs, own) : {};
  return Object.keys(body).length > 0 ? [{ resource, id, kind: 'update', body, effect: body }] : [];
}

function quotationRescue(mine: Quotation, restored: Quotation | undefined): Intent[] {
  const theirs = restored && withoutExpiry(restored);
  const intents: Intent[] = [];
  const onTheirs = (intent: Intent): Intent => ({ ...intent, body: { ...intent.body, baseUpdatedAt: theirs?.updatedAt } });
  const status = theirs?.status ?? 'draft';
  if (!theirs) intents.push(draftIntent({ ...mine, status: 'draft', statusLog: mine.statusLog.slice(0, 1) }));
  const other = theirs && !sameContent(mine, theirs);
  if (mine.status === 'draft') {
    if (other && status === 'draft' && mine.updatedAt > theirs.updatedAt)
      intents.push(onTheirs(editIntent(mine, mine.updatedAt)));
    return intents;
  }
  if (status === 'draft' || other) intents.push(onTheirs(sendingIntent(mine, mine.updatedAt)));
  if (mine.status !== 'sent' && (status === 'draft' || status === 'sent' || other)) intents.push(answerIntent(mine));
  return intents;
}

function orderRescue(mine: PurchaseOrder, theirs: PurchaseOrder | undefined): Intent[] {
  const { id, quotationId, advance, deliveryDate } = mine;
  const reached = STAGES_TO[theirs?.status ?? 'open'];
  const stages = STAGES_TO[mine.status].filter((status) => !reached.includes(status));
  return [
    ...plainRescue('purchase-orders', mine, theirs, { quotationId, advance, deliveryDate }),
    ...stages.map((status): Intent => ({
      resource: 'purchase-orders',
      id,
      kind: 'update',
      body: { status },
      effect: { status },
    })),
  ];
}

type Rescues = { [R in Resource]: (mine: Records[R], theirs: Records[R] | undefined) => Intent[] };

/** The writes that bring a restored server's record (absent, or older) up to the version that this device had from it. */
export const RESCUES: Rescues = {
  shops: (mine, theirs) => plainRescue('shops', mine, theirs),
  members: () => [],
  products: (mine, theirs) => plainRescue('products', mine, theirs),
  customers: (mine, theirs) => plainRescue('customers', mine, theirs),
  quotations: quotationRescue,
  'purchase-orders': orderRescue,
};
