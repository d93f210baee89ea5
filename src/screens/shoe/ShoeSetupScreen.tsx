import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { ListCard } from '../../components/common/ListCard';
import { ChoiceRow } from '../../components/forms/ChoiceRow';
import { DeckCountTiles } from '../../components/forms/DeckCountTiles';
import { SeedField } from '../../components/forms/SeedField';
import { FormFooter, FormScreen, FormScroll } from '../../components/layout/FormScreen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { DEFAULT_RUN_SETTINGS } from '../../config/defaults';
import { LIMITS } from '../../config/limits';
import { useStores } from '../../context/AppContext';
import { SHOE_MODES } from '../../engine/shoe';
import type { RootScreenProps } from '../../navigation/types';
import { createTextSchema } from '../../utils/inputSchemas';
import { deckCountSchema } from '../../utils/runSettingsSchema';
import { parseSeed } from '../../utils/text';
import { useAction } from '../hooks/useAction';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useValidatedForm } from '../hooks/useValidatedForm';

const MODE_ICONS = { manual: 'hand-left', random: 'shuffle', results: 'apps' } as const;

const draftSchema = z.object({ mode: z.enum(SHOE_MODES), deckCount: deckCountSchema, seed: z.string() });

// The seed field is hidden outside random mode, where it must not block Start.
const setupSchema = draftSchema
  .transform((draft) => (draft.mode === 'random' ? draft : { ...draft, seed: '' }))
  .pipe(draftSchema.extend({ seed: createTextSchema((text) => parseSeed(text, LIMITS.shoeSeedLength)) }));

const INITIAL_DRAFT = { mode: 'manual', deckCount: DEFAULT_RUN_SETTINGS.deckCount, seed: '' } as const;

export function ShoeSetupScreen({ navigation }: RootScreenProps<'ShoeSetup'>) {
  const { t } = useTranslation();
  const { shoes } = useStores();
  const { form, createSubmitHandler } = useValidatedForm(setupSchema, INITIAL_DRAFT, ['seed']);
  const { discardDialog, markSaved } = useDiscardGuard(form);
  const { control } = form;
  const { value: mode, onChange: setMode } = useController({ control, name: 'mode' }).field;
  const { value: deckCount, onChange: setDeckCount } = useController({ control, name: 'deckCount' }).field;

  const handleStart = useAction(
    createSubmitHandler(async (options) => {
      const shoeId = await shoes.startShoe(options, (number) => t('shoe.defaultName', { number }));
      markSaved();
      navigation.replace('ShoeTable', { shoeId });
    }),
  );

  return (
    <FormScreen>
      <ScreenHeader title={t('shoe.new')} onBack={navigation.goBack} />
      <FormScroll>
        <ListCard role="radiogroup" aria-label={t('shoe.mode')}>
          {SHOE_MODES.map((option) => (
            <ChoiceRow
              key={option}
              role="radio"
              leading={<IconTile name={MODE_ICONS[option]} tone={option === mode ? 'accent' : 'primary'} />}
              title={t(`shoe.modes.${option}.name`)}
              subtitle={t(`shoe.modes.${option}.description`)}
              isChecked={option === mode}
              onPress={() => setMode(option)}
            />
          ))}
        </ListCard>
        <Card>
          <DeckCountTiles value={deckCount} onChange={setDeckCount} />
          {mode === 'random' && <SeedField form={form} name="seed" hint={t('shoe.seedHint')} />}
        </Card>
      </FormScroll>
      <FormFooter>
        <Button label={t('shoe.start')} onPress={handleStart} />
      </FormFooter>
      {discardDialog}
    </FormScreen>
  );
}
