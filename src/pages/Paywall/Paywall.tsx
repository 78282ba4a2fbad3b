import { useEffect, useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../Components/Controls/Button';
import { Note } from '../../Components/Layout/Note';
import { Page } from '../../Components/Layout/Page';
import { useStoreRequest } from '../../Components/Purchase/useStoreRequest';
import { Alert } from '../../Components/Text/Status';
import { Txt } from '../../Components/Text/Txt';
import type { ScreenProps } from '../../routes/types';
import { useIsOffline } from '../../services/network';
import { purchaseService } from '../../services/purchase';
import { useAppSelector } from '../../state/hooks';
import { hasPro } from '../../state/purchases';
import { PRO_TOOLS, type ProTool } from '../../state/scene';
import { colors, space } from '../../theme/theme';

/** The price is undefined while the store is being asked, and null if it gave none. */
function usePrice(onPrice: () => void) {
  const [price, setPrice] = useState<string | null>();
  const [attempt, askAgain] = useReducer((count: number) => count + 1, 0);
  // A change of the connection is a hint that the answer may have changed too.
  const offline = useIsOffline();
  useEffect(() => {
    let wanted = true;
    void purchaseService.getPrice().then((answer) => {
      if (!wanted) return;
      setPrice(answer);
      if (answer) onPrice();
    });
    return () => {
      wanted = false;
      setPrice(undefined);
    };
  }, [attempt, offline, onPrice]);
  return { price, askAgain };
}

/** It shows a price or that the store is unavailable, whichever was heard last, and never both. */
function Offer() {
  const { t } = useTranslation();
  const { ask, running, outcome, note, forgetUnavailable } = useStoreRequest();
  const { price, askAgain } = usePrice(forgetUnavailable);
  async function request(kind: 'buy' | 'restore') {
    const answer = await ask(kind);
    if (price === null && answer && answer !== 'unavailable') askAgain();
  }
  const fault = note ?? (price === null && !running ? t('pro.outcome.unavailable') : null);
  return (
    <View style={styles.group}>
      {purchaseService.isDemonstration && <Txt color={colors.helper}>{t('pro.demonstration')}</Txt>}
      {price === undefined && <Txt color={colors.quiet}>{t('pro.askingPrice')}</Txt>}
      {price && outcome !== 'unavailable' && (
        <Txt variant="strong" userText>
          {t('pro.price', { price })}
        </Txt>
      )}
      {fault && <Alert text={fault} />}
      <Button
        kind="primary"
        label={t('pro.buy')}
        testID="buy"
        busy={running === 'buy'}
        disabled={running === 'restore'}
        onPress={() => request('buy')}
      />
      <Button
        label={t('pro.restore')}
        testID="restore"
        busy={running === 'restore'}
        disabled={running === 'buy'}
        onPress={() => request('restore')}
      />
    </View>
  );
}

type Props = Partial<ScreenProps<'paywall'>> & {
  /** The locked tool in whose place it stands, where it is not a screen of its own. */
  insteadOf?: ProTool;
};

export function Paywall({ insteadOf, route, navigation }: Props) {
  const { t } = useTranslation();
  const owned = useAppSelector(hasPro);
  const wanted = insteadOf ?? route?.params?.wanted;
  useEffect(() => {
    if (owned && wanted) navigation?.goBack();
  }, [navigation, owned, wanted]);
  return (
    <Page title={t('pro.title')}>
      <View testID="paywall" style={styles.page}>
        <View>
          {wanted && <Txt color={colors.quiet}>{t('pro.trialOver', { tool: t(`home.tools.${wanted}.name`) })}</Txt>}
          <Txt variant="title">{t(owned ? 'pro.owned' : 'pro.pitch')}</Txt>
        </View>
        <View role="list" style={styles.tools}>
          {PRO_TOOLS.map((tool) => (
            <View key={tool} role="listitem" accessible style={styles.tool}>
              <Txt variant="strong" color={tool === wanted ? colors.accent : colors.ink}>
                {t(`home.tools.${tool}.name`)}
              </Txt>
              <Note>{t(`home.tools.${tool}.about`)}</Note>
            </View>
          ))}
        </View>
        {!owned && <Offer />}
        <Note>{t('pro.terms')}</Note>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.l },
  group: { gap: space.s },
  tools: { borderTopWidth: 1.5, borderColor: colors.ink },
  tool: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.m,
    paddingVertical: space.s,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.rule,
  },
});
