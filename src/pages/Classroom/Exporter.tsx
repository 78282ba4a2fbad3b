import { useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../Components/Controls/Button';
import { Choice } from '../../Components/Controls/Choice';
import { Dialog } from '../../Components/Controls/Dialog';
import { Toggle } from '../../Components/Controls/Toggle';
import type { Board } from '../../Components/Ink/Board';
import { TitledGroup } from '../../Components/Layout/TitledGroup';
import { WrapRow } from '../../Components/Layout/WrapRow';
import { Alert } from '../../Components/Text/Status';
import { Txt } from '../../Components/Text/Txt';
import type { FlatNet } from '../../geometry/unfolding/flatNet';
import { PictureTooLarge } from '../../painters/skia/PictureTooLarge';
import { DESTINATIONS } from '../../services/exports/deliver';
import type { Format } from '../../services/exports/file';
import type { Presentation } from '../../tools/types';
import type { CanvasHandle } from './Canvas';
import { CardShot, type CardShotHandle } from './CardShot';
import { Progress } from './Progress';
import { type Maker, useExport } from './useExport';
import { useMakers } from './useMakers';

const FACTORS = [2, 4];

type Fault = 'tooLarge' | 'cardTooLarge' | 'failed';

interface Props {
  open: boolean;
  onClose(): void;
  presentation: Presentation;
  whole: Presentation;
  /** What can be printed to cut out. */
  net(): FlatNet | null;
  board: Board;
  canvas: RefObject<CanvasHandle | null>;
}

/** The export's choices, its progress and its failures. */
export function Exporter({
  open,
  onClose,
  presentation: { animation, report },
  whole,
  net: netNow,
  board,
  canvas,
}: Props) {
  const { t } = useTranslation();
  const [destination, setDestination] = useState(DESTINATIONS[0]);
  const [withCard, setWithCard] = useState(false);
  const [withAnswers, setWithAnswers] = useState(false);
  const [fault, setFault] = useState<Fault | null>(null);
  const cardShot = useRef<CardShotHandle>(null);
  const make = useMakers({ report, whole, board, canvas, cardShot });
  const { work, run } = useExport();
  const visible = open || fault !== null;
  const net = visible && netNow();

  function close() {
    setFault(null);
    onClose();
  }

  /** `tooLarge` is what to say if the device has no room for the picture. */
  function start(format: Format, maker: Maker, tooLarge: Fault = 'failed') {
    close();
    run(format, destination, maker).catch((error: unknown) =>
      setFault(error instanceof PictureTooLarge ? tooLarge : 'failed'),
    );
  }

  return (
    <>
      <CardShot ref={cardShot} />
      {work && <Progress work={work} />}
      <Dialog visible={visible} title={t('classroom.export.title')} onClose={close}>
        {fault && <Alert text={t(`classroom.export.${fault}`)} />}
        {DESTINATIONS.length > 1 && (
          <Choice
            label={t('classroom.export.destination')}
            options={DESTINATIONS.map((value) => ({ value, label: t(`classroom.export.${value}`) }))}
            value={destination}
            onChange={setDestination}
          />
        )}
        <TitledGroup title={t('classroom.export.screen')}>
          <Toggle label={t('classroom.export.withCard')} value={withCard} onChange={setWithCard} />
          <WrapRow>
            {FACTORS.map((factor) => {
              const tooLarge = factor > FACTORS[0] ? 'tooLarge' : withCard ? 'cardTooLarge' : 'failed';
              return (
                <Button
                  key={factor}
                  kind={fault === 'tooLarge' && factor === FACTORS[0] ? 'primary' : 'plain'}
                  label={t('classroom.export.png', { factor })}
                  onPress={() => start('png', make.png(factor, withCard), tooLarge)}
                  testID={`export-png-${factor}x`}
                />
              );
            })}
            <Button
              label={t(animation.motion ? 'classroom.export.gifMotion' : 'classroom.export.gifTurn')}
              onPress={() => start('gif', make.gif())}
              testID="export-gif"
            />
          </WrapRow>
        </TitledGroup>
        <TitledGroup title={t('classroom.export.worksheet')}>
          <Toggle label={t('classroom.export.withAnswers')} value={withAnswers} onChange={setWithAnswers} />
          <WrapRow>
            <Button
              label={t('classroom.export.worksheetPng')}
              onPress={() => start('png', make.worksheetPng(withAnswers))}
              testID="export-worksheet-png"
            />
            <Button
              label={t('classroom.export.worksheetSvg')}
              onPress={() => start('svg', make.worksheetSvg(withAnswers))}
              testID="export-svg"
            />
          </WrapRow>
        </TitledGroup>
        {net && (
          <TitledGroup title={t('classroom.export.net')}>
            {net.overlaps.length > 0 ? (
              <Txt>{t('classroom.export.netOverlaps')}</Txt>
            ) : (
              <Button
                label={t('classroom.export.netPdf')}
                onPress={() => start('pdf', make.netPdf(net))}
                testID="export-pdf"
              />
            )}
          </TitledGroup>
        )}
      </Dialog>
    </>
  );
}
