import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BackHeader } from '../../components/Header';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { LoadingView } from '../../components/StateViews';
import { Text } from '../../components/Text';
import { api } from '../../services/api';
import { createPagedStore } from '../../services/pagedStore';
import { useSession } from '../session/useSession';
import { BalanceCard } from './BalanceCard';
import { useProducts } from './catalog';
import { HistoryRow } from './HistoryRow';
import { CreditErrorNotice } from './CreditErrorNotice';
import { ProductList } from './ProductList';

const useHistory = createPagedStore((cursor) => api.get('/points/history', { cursor }));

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
    useProducts.getState().refresh();
  }, []);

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
            <SectionTitle>{t('points.products')}</SectionTitle>
            <ProductList />
            <SectionTitle>{t('points.history')}</SectionTitle>
          </View>
        }
      />
    </Screen>
  );
}
