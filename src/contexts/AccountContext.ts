import type { User } from '@/domain/records';
import type { AccountScope } from '@/services/auth/accountScope';

import { createRequiredContext } from './createRequiredContext';

type Account = { user: User } & Pick<AccountScope, 'api' | 'store' | 'localValues' | 'syncClient'>;

export const [AccountContext, useAccount] = createRequiredContext<Account>('AccountContext');
