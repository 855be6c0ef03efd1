import { useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CardFooter } from '../../components/Card';
import { goBack } from '../../components/Header';
import { blockMember } from '../blocks/blockMember';
import { report } from './report';

/** Report and Block at the foot of a profile or a post. Takes what `report` does. A block leaves the screen. */
export function SafetyActions(target) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  async function leaveIf(blocking) {
    if ((await blocking) && navigation.isFocused()) goBack();
  }

  const look = { compact: true, variant: 'secondary', className: 'grow' };
  return (
    <CardFooter>
      <Button
        {...look}
        icon="flag"
        label={t('reports.report')}
        onPress={() => leaveIf(report(target))}
      />
      <Button
        {...look}
        icon="ban"
        label={t('blocks.block')}
        onPress={() => leaveIf(blockMember(target.member))}
      />
    </CardFooter>
  );
}
