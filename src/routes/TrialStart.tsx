import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Choice } from '../Components/Controls/Choice';
import { Page } from '../Components/Layout/Page';
import { Txt } from '../Components/Text/Txt';
import { SOLID_TYPES, SOLIDS, type SolidType } from '../geometry/solids/registry';
import { initialParams, solidOf } from '../reading/readSolid';
import { useAppDispatch } from '../state/hooks';
import type { ProTool } from '../state/scene';
import { solidOfScene } from '../state/subject';
import { startTrial } from '../state/trials';
import { worksOn } from '../tools/worksOn';
import { Opening } from './Opening';
import type { ScreenProps } from './types';

type Screen = ScreenProps<ProTool>;

interface Props {
  tool: ProTool;
  /** Fetches all that the tool needs. */
  preload(tool: ProTool): Promise<unknown>;
}

const usualSolid = (type: SolidType) => solidOf(type, initialParams(type));

/** Holds a tool back until it has a solid to work on, its code is loaded, and its trial is stored as started. */
export function TrialStart(props: Props) {
  const { scene, solid: type } = useRoute<Screen['route']>().params ?? {};
  const suits = useMemo(() => {
    const solid = scene ? solidOfScene(scene) : type && usualSolid(type);
    return !solid || worksOn(props.tool, solid);
  }, [props.tool, scene, type]);
  return suits ? <Starting {...props} /> : <OtherSolids tool={props.tool} />;
}

function Starting({ tool, preload }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [notStored, setNotStored] = useState(false);
  const [loadError, setLoadError] = useState<unknown>(null);
  useEffect(() => {
    const left = new AbortController();
    preload(tool).then(async () => setNotStored(!(await dispatch(startTrial(tool, left.signal)))), setLoadError);
    return () => left.abort();
  }, [dispatch, preload, tool]);

  if (loadError) throw loadError;
  if (!notStored) return <Opening />;
  return (
    <Page title={t(`home.tools.${tool}.name`)}>
      <Txt>{t('pro.trialNotStarted')}</Txt>
    </Page>
  );
}

function OtherSolids({ tool }: { tool: ProTool }) {
  const { t } = useTranslation();
  const navigation = useNavigation<Screen['navigation']>();
  const name = t(`home.tools.${tool}.name`);
  const options = SOLID_TYPES.filter((type) => worksOn(tool, usualSolid(type))).map((value) => ({
    value,
    label: t(SOLIDS[value].name),
  }));
  return (
    <Page title={name}>
      <Txt>{t('pro.otherSolid', { tool: name })}</Txt>
      <Choice
        label={t('sizes.solid')}
        options={options}
        value={null}
        onChange={(solid) => navigation.replaceParams({ solid })}
      />
    </Page>
  );
}
