import { accountsApi, type AccountsApi } from './accounts';
import { analyticsApi, type AnalyticsApi } from './analytics';
import { connect, type Connection } from './client';
import { mediaApi, type MediaApi } from './media';
import { membersApi, type MembersApi } from './members';
import { recordsApi, type RecordsApi } from './records';

export interface ShopApi {
  accounts: AccountsApi;
  records: RecordsApi;
  members: MembersApi;
  analytics: AnalyticsApi;
  media: MediaApi;
}

export function shopApi(connection: Connection): ShopApi {
  const call = connect(connection);
  return {
    accounts: accountsApi(call),
    records: recordsApi(call),
    members: membersApi(call),
    analytics: analyticsApi(call),
    media: mediaApi(call),
  };
}
