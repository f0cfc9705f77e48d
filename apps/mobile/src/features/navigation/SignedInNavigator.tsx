import { Stack, type NativeStackNavigationOptions } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { AttachmentProvider } from '../../attachments/AttachmentProvider';
import { useServices } from '../../services/useServices';
import { AccountProvider } from '../../state/AccountProvider';
import { useSession } from '../../state/contexts';
import { UndoHost } from '../../state/UndoHost';

/** `children` are components without a view that need the account, such as schedulers. */
export function SignedInNavigator({ children }: { children?: ReactNode }): ReactNode {
  const { sheetPresenter } = useServices();
  const account = useStore(useSession().state, (state) => state.account);

  /** A route's group directory decides how it is presented. */
  function getPresentation(routeName: string): NativeStackNavigationOptions {
    if (routeName.startsWith('(sheets)')) return sheetPresenter.getScreenOptions('full');
    if (routeName.startsWith('(menus)')) return sheetPresenter.getScreenOptions('fitted');
    return routeName === 'photo' ? { presentation: 'fullScreenModal' } : {};
  }

  if (!account) return null;
  return (
    <AccountProvider account={account}>
      <AttachmentProvider>
        <UndoHost>
          <Stack
            screenOptions={({ route }) => ({ headerShown: false, ...getPresentation(route.name) })}
          />
          {children}
        </UndoHost>
      </AttachmentProvider>
    </AccountProvider>
  );
}
