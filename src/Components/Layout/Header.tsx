import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Expr } from '../../notation/expr';
import { colors, space, textSize, TOUCH } from '../../theme/theme';
import { MathText } from '../Notation/MathText';
import { BarText } from '../Text/ScaleProvider';
import { Txt } from '../Text/Txt';
import { BackButton } from './BackButton';

export interface HeaderProps {
  /** Words, or tabs in their place. */
  title: string | ReactElement;
  /** The figure's name in letters, such as P-ABCD, after the title. */
  subject?: Expr;
  /** Buttons at the right. */
  actions?: ReactNode;
}

/** A page's top bar. It keeps itself clear of the status bar and of a notch at either side. */
export function Header({ title, subject, actions }: HeaderProps) {
  const navigation = useNavigation();
  const { top, left, right } = useSafeAreaInsets();
  const [hasBack] = useState(() => navigation.canGoBack());

  return (
    <View style={[styles.bar, { paddingTop: top, paddingLeft: left + space.xs, paddingRight: right + space.xs }]}>
      {hasBack && <BackButton />}
      <View style={[styles.title, !hasBack && styles.first]}>
        <BarText>
          {typeof title === 'string' ? (
            <Txt variant="title" role="heading">
              {title}
            </Txt>
          ) : (
            title
          )}
          {subject && <MathText expr={subject} size={textSize.body} color={colors.quiet} />}
        </BarText>
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.rule,
    backgroundColor: colors.paper,
  },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.s,
    minHeight: TOUCH + space.xs,
  },
  first: { paddingLeft: space.m },
});
