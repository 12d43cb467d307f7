import {
  deletionRequestSchema,
  inviteSchema,
  linkUseSchema,
  resetRequestSchema,
  signInSchema,
  signUpSchema,
} from '@quotation/domain/schemas/account';
import { customerInputSchema, customerPatchSchema } from '@quotation/domain/schemas/customer';
import { productInputSchema, productPatchSchema } from '@quotation/domain/schemas/product';
import { purchaseOrderInputSchema, purchaseOrderPatchSchema } from '@quotation/domain/schemas/purchaseOrder';
import { quotationInputSchema, quotationPatchSchema } from '@quotation/domain/schemas/quotation';
import { shopInputSchema, shopPatchSchema } from '@quotation/domain/schemas/shop';

// zod is large, so this file is reached only through the import() in validate.ts.

export { parseInput } from '@quotation/domain/schemas/parse';

export const SCHEMAS = {
  signUp: signUpSchema,
  signIn: signInSchema,
  resetRequest: resetRequestSchema,
  linkUse: linkUseSchema,
  invite: inviteSchema,
  deletionRequest: deletionRequestSchema,
  shopInput: shopInputSchema,
  shopPatch: shopPatchSchema,
  productInput: productInputSchema,
  productPatch: productPatchSchema,
  customerInput: customerInputSchema,
  customerPatch: customerPatchSchema,
  quotationInput: quotationInputSchema,
  quotationPatch: quotationPatchSchema,
  purchaseOrderInput: purchaseOrderInputSchema,
  purchaseOrderPatch: purchaseOrderPatchSchema,
};
