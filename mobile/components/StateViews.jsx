import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useColors } from '../hooks/useColors';
import { errorText } from '../services/errorText';
import { Button } from './Button';
import { CentredText } from './CentredText';
import { goBack } from './Header';
import { IconDisc } from './Icon';
import { Notice } from './Notice';

/** `action` is a Button's props: `{ label, onPress }`. */
export function EmptyView({ icon, tone, title, message, action, ...props }) {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-12" {...props}>
      <IconDisc name={icon} size={72} tone={tone} />
      <CentredText variant="section" className="mt-2">
        {title}
      </CentredText>
      {message ? (
        <CentredText tone="muted" className="max-w-80">
          {message}
        </CentredText>
      ) : null}
      {action ? <Button className="mt-4" {...action} /> : null}
    </View>
  );
}

/**
 * In the place of a profile, post or room that is still loading, failed with `error`, or `isGone`.
 * Other props are EmptyView's, for when it is gone.
 */
export function MissingView({ isGone, error, onRetry, onBack = goBack, ...props }) {
  const { t } = useTranslation();
  if (!isGone) return error ? <ErrorView error={error} onRetry={onRetry} /> : <LoadingView />;

  const action = { label: t('common.goBack'), variant: 'secondary', onPress: () => onBack() };
  return <EmptyView action={action} {...props} />;
}

/** `compact` is for the end of a list. */
export function LoadingView({ compact = false }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View className={`items-center justify-center ${compact ? 'py-4' : 'grow py-16'}`}>
      <ActivityIndicator
        aria-label={t('common.loading')}
        size={compact ? 'small' : 'large'}
        color={colors.accent}
      />
    </View>
  );
}

/** For a load that failed with nothing to show. Being offline has a view of its own. */
export function ErrorView({ error, onRetry }) {
  const { t } = useTranslation();
  const action = { label: t('common.retry'), icon: 'refresh', onPress: () => onRetry() };
  const isOffline = error.code === 'offline';
  useAnnouncement(!isOffline && t('common.loadFailed'));
  if (isOffline) {
    return (
      <EmptyView
        icon="cloud-offline-outline"
        tone="warning"
        title={t('common.offlineTitle')}
        message={t('common.offlineHint')}
        action={{ ...action, variant: 'secondary' }}
      />
    );
  }
  return (
    <EmptyView
      role="alert"
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.loadFailed')}
      message={errorText(error)}
      action={action}
    />
  );
}

/** For a load that failed while there is something to show. */
export function RetryNotice({ onRetry, ...props }) {
  const { t } = useTranslation();
  return (
    <Notice tone="warning" action={{ label: t('common.retry'), onPress: onRetry }} {...props} />
  );
}
