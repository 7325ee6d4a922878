import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../context/ServicesContext';
import { showError } from '../../utils/toast';
import { ActionButton, Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Scroll } from '../ui/Scroll';
import { Skeleton } from '../ui/Skeleton';

export function OnlineForm({ url, title }) {
  const { t } = useTranslation();
  const { WebView, links } = useServices();
  const { bottom } = useSafeAreaInsets();
  const [hasLoaded, setLoaded] = useState(false);
  const [hasFailed, setFailed] = useState(false);

  function retry() {
    setLoaded(false);
    setFailed(false);
  }

  const openInBrowser = (
    <ActionButton
      variant="quiet"
      icon="open-outline"
      label={t('info.openInBrowser')}
      action={() => links.open(url)}
    />
  );

  if (hasFailed) {
    return (
      <Scroll>
        <EmptyState
          icon="cloud-offline-outline"
          title={t('info.formFailed')}
          hint={t('info.formFailedHint')}
        >
          <Button icon="refresh" label={t('common.retry')} onPress={retry} />
          {openInBrowser}
        </EmptyState>
      </Scroll>
    );
  }
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, marginBottom: bottom }}>
      <View className="flex-1">
        <WebView
          url={url}
          label={title}
          onLoadEnd={() => setLoaded(true)}
          onError={() => setFailed(true)}
          onStepError={() => showError(t('info.stepFailed'))}
        />
        {!hasLoaded && (
          <View className="absolute inset-0 bg-background p-5">
            <Skeleton />
          </View>
        )}
      </View>
      {openInBrowser}
    </KeyboardAvoidingView>
  );
}
