import Equal from 'lucide-react-native/icons/equal';
import { useState, type ReactNode } from 'react';

import { NavigationBar } from '@/components/ui/NavigationBar';
import { ScrollColumn } from '@/components/ui/ScrollColumn';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { isUninflected, type Form } from '@/lib/lexicon/forms';
import { LEARNING_STAGES, type LemmaCards } from '@/lib/lexicon/lemmaCards';
import type { Lemma } from '@/lib/lexicon/lemmas';
import { createNewCard, type Card } from '@/lib/scheduling/card';

import { FormCell } from './FormCell';
import { FormDetails } from './FormDetails';
import { GridFooter } from './GridFooter';
import { GridTables } from './GridTables';
import { GridTitle } from './GridTitle';
import { MatchStepper } from './MatchStepper';
import { StageLegend } from './StageLegend';

interface LemmaGridProps extends LemmaCards {
  lemma: Lemma;
  forms: Form[];
  markedFormIds: string[];
  now: Date;
}

export function LemmaGrid({
  lemma,
  forms,
  markedFormIds,
  cardsByFormId,
  isSuspended,
  now,
}: LemmaGridProps): ReactNode {
  const markedForms = markedFormIds.flatMap((id) => forms.find((form) => form.id === id) ?? []);
  const isInflected = !forms.every(isUninflected);
  const [selectedForm, setSelectedForm] = useState(isInflected ? markedForms[0] : forms[0]);
  const getCard = (form: Form): Card => cardsByFormId[form.id] ?? createNewCard(form.id);

  return (
    <>
      <NavigationBar
        title={<GridTitle lemma={lemma} />}
        trailing={
          markedForms.length > 1 && (
            <MatchStepper
              markedForms={markedForms}
              selectedForm={selectedForm}
              onSelect={setSelectedForm}
            />
          )
        }
      />
      {isInflected ? (
        <GridTables
          forms={forms}
          selectedFormId={selectedForm?.id ?? null}
          renderCell={(form, width) => (
            <FormCell
              form={form}
              width={width}
              stage={LEARNING_STAGES[getCard(form).state]}
              isMarked={markedForms.includes(form)}
              isSelected={form === selectedForm}
              onSelect={setSelectedForm}
            />
          )}
        />
      ) : (
        <ScrollColumn>
          <StatusMessage
            icon={Equal}
            title="One form only"
            message={`${lemma.headword} has no endings to learn, so its card asks for its meaning.`}
          />
        </ScrollColumn>
      )}
      <GridFooter>
        {selectedForm ? (
          <FormDetails
            form={selectedForm}
            card={getCard(selectedForm)}
            isSuspended={isSuspended}
            now={now}
          />
        ) : (
          <StageLegend isSuspended={isSuspended} />
        )}
      </GridFooter>
    </>
  );
}
