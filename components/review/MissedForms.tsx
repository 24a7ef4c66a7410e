import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { getGridRoute } from '@/components/grid/gridRoute';
import { GreekRow } from '@/components/ui/GreekRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { describeFeatures } from '@/lib/grammar/labels';
import { getFormGloss, isUninflected, type Form } from '@/lib/lexicon/forms';

export function MissedForms({ forms }: { forms: Form[] }): ReactNode {
  const router = useRouter();
  return (
    <RowGroup title="Worth another look">
      {forms.map((form) => (
        <GreekRow
          key={form.id}
          title={form.text}
          subtitle={describeForm(form)}
          onPress={() => router.navigate(getGridRoute(form.lemmaId, [form.id]))}
        />
      ))}
    </RowGroup>
  );
}

function describeForm(form: Form): string {
  const gloss = `“${getFormGloss(form)}”`;
  return isUninflected(form) ? gloss : `${gloss} · ${describeFeatures(form.features)}`;
}
