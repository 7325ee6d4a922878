import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ConnectionProvider } from '../../context/ConnectionContext';
import { ContentProvider } from '../../context/ContentContext';
import { DialogProvider } from '../../context/DialogContext';
import { OutboxProvider } from '../../context/OutboxContext';
import { PushProvider } from '../../context/PushContext';
import { SessionProvider } from '../../context/SessionContext';
import { StorageProvider } from '../../context/StorageContext';

export function Providers({ children }) {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StorageProvider>
          <ConnectionProvider>
            <SessionProvider>
              <ContentProvider>
                <OutboxProvider>
                  <PushProvider>
                    <DialogProvider>{children}</DialogProvider>
                  </PushProvider>
                </OutboxProvider>
              </ContentProvider>
            </SessionProvider>
          </ConnectionProvider>
        </StorageProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
