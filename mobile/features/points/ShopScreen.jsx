import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BackHeader } from '../../components/Header';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { LoadingView } from '../../components/StateViews';
import { Text } from '../../components/Text';
import { cachedList } from '../../services/cache/lists';
import { ConfirmEmailHint } from '../session/ConfirmEmailHint';
import { useSession } from '../session/useSession';
import { BalanceCard } from './BalanceCard';
import { HistoryRow } from './HistoryRow';
import { CreditErrorNotice } from './CreditErrorNotice';
import { ProductList } from './ProductList';

const useHistory = cachedList('/points/history');

const renderEntry = ({ item }) => <HistoryRow entry={item} />;

function SectionTitle({ children }) {
  return (
    <Text variant="section" className="mt-3 px-1">
      {children}
    </Text>
  );
}

export function ShopScreen() {
  const { t } = useTranslation();
  const balance = useSession((session) => session.me?.pointBalance ?? 0);

  useEffect(() => {
    useHistory.getState().revalidate();
  }, [balance]);

  return (
    <Screen header={<BackHeader title={t('points.title')} />}>
      <PagedList
        store={useHistory}
        renderItem={renderEntry}
        loading={<LoadingView compact />}
        empty={{
          icon: 'receipt-outline',
          title: t('points.noHistory'),
          message: t('points.noHistoryHint'),
        }}
        header={
          <View className="gap-3">
            <BalanceCard balance={balance} />
            <CreditErrorNotice />
            <ConfirmEmailHint />
            <SectionTitle>{t('points.products')}</SectionTitle>
            <ProductList />
            <SectionTitle>{t('points.history')}</SectionTitle>
          </View>
        }
      />
    </Screen>
  );
}
