import { useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio } from 'react-native';
import { Button } from '../../Components/Controls/Button';
import { Choice } from '../../Components/Controls/Choice';
import { Dialog } from '../../Components/Controls/Dialog';
import { Toggle } from '../../Components/Controls/Toggle';
import type { Board } from '../../Components/Ink/Board';
import { Alert } from '../../Components/Text/Status';
import { PictureTooLarge } from '../../painters/skia/PictureTooLarge';
import { DESTINATIONS } from '../../services/exports/deliver';
import { makeGif } from '../../services/exports/makeGif';
import { exportPixels, makePng } from '../../services/exports/makePng';
import type { Presentation } from '../../state/tools/types';
import type { CanvasHandle } from './Canvas';
import { CardShot, type CardShotHandle } from './CardShot';
import { Progress } from './Progress';
import { useExport } from './useExport';

const FACTORS = [2, 4];

interface Props {
  open: boolean;
  onClose(): void;
  presentation: Presentation;
  board: Board;
  canvas: RefObject<CanvasHandle | null>;
}

/** The export's choices, its progress and its failures. */
export function Exporter({ open, onClose, presentation: { animation, report }, board, canvas }: Props) {
  const { t } = useTranslation();
  const [destination, setDestination] = useState(DESTINATIONS[0]);
  const [withCard, setWithCard] = useState(false);
  const [fault, setFault] = useState<'tooLarge' | 'cardTooLarge' | 'failed' | null>(null);
  const card = useRef<CardShotHandle>(null);
  const { work, run } = useExport();

  function close() {
    setFault(null);
    onClose();
  }

  function exportPng(factor: number) {
    const shown = canvas.current?.drawing();
    if (!shown) return;
    close();
    const pixels = exportPixels(shown, PixelRatio.get(), factor);
    const tooLarge = factor > FACTORS[0] ? 'tooLarge' : withCard ? 'cardTooLarge' : 'failed';
    run('png', destination, async () =>
      makePng(shown, board.strokes, pixels, withCard ? await card.current!.capture(pixels, factor) : null),
    ).catch((error: unknown) => setFault(error instanceof PictureTooLarge ? tooLarge : 'failed'));
  }

  function exportGif() {
    const shown = canvas.current?.drawing();
    const gifSource = shown && canvas.current?.gifSource(shown);
    if (!gifSource) return;
    close();
    run('gif', destination, (signal, onProgress) => makeGif(gifSource, [...board.strokes], signal, onProgress)).catch(
      () => setFault('failed'),
    );
  }

  return (
    <>
      <CardShot ref={card} report={report} />
      {work && <Progress work={work} />}
      <Dialog visible={open || fault !== null} title={t('classroom.export.title')} onClose={close}>
        {fault && <Alert text={t(`classroom.export.${fault}`)} />}
        {DESTINATIONS.length > 1 && (
          <Choice
            label={t('classroom.export.destination')}
            options={DESTINATIONS.map((value) => ({ value, label: t(`classroom.export.${value}`) }))}
            value={destination}
            onChange={setDestination}
          />
        )}
        <Toggle label={t('classroom.export.withCard')} value={withCard} onChange={setWithCard} />
        {FACTORS.map((factor) => (
          <Button
            key={factor}
            kind={fault === 'tooLarge' && factor === FACTORS[0] ? 'primary' : 'plain'}
            label={t('classroom.export.png', { factor })}
            onPress={() => exportPng(factor)}
            testID={`export-png-${factor}x`}
          />
        ))}
        <Button
          label={t(animation.motion ? 'classroom.export.gifMotion' : 'classroom.export.gifTurn')}
          onPress={exportGif}
          testID="export-gif"
        />
      </Dialog>
    </>
  );
}
