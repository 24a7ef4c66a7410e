import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { FormText } from '@/components/ui/FormText';
import { GreekButtonLabel, UNGROUPED_PROPS } from '@/components/ui/GreekButtonLabel';
import { Touchable } from '@/components/ui/Touchable';
import { CORNER } from '@/constants/layout';
import { createStylesHook } from '@/hooks/createStylesHook';
import { describeFeatures } from '@/lib/grammar/labels';
import type { Form } from '@/lib/lexicon/forms';
import type { LearningStage } from '@/lib/lexicon/lemmaCards';

import { CELL_PADDING, STAGE_MARK_GAP } from './gridLayout';
import { StageMark } from './StageMark';

interface FormCellProps {
  form: Form;
  width: number;
  stage: LearningStage;
  /** The form was searched for, or is that of the review card. */
  isMarked: boolean;
  isSelected: boolean;
  onSelect: (form: Form) => void;
}

export const FormCell = memo(function FormCell({
  form,
  width,
  stage,
  isMarked,
  isSelected,
  onSelect,
}: FormCellProps): ReactNode {
  const styles = useStyles();
  const description = `${describeFeatures(form.features)}, ${stage}${isMarked ? ', marked' : ''}`;
  const selectForm = (): void => onSelect(form);
  return (
    <Touchable {...UNGROUPED_PROPS} style={[styles.cell, { width }]} onPress={selectForm}>
      {(isMarked || isSelected) && (
        <View style={[styles.outline, isMarked && styles.marked, isSelected && styles.selected]} />
      )}
      <StageMark stage={stage} label={description} />
      <GreekButtonLabel aria-label={form.text} aria-selected={isSelected} onPress={selectForm}>
        <FormText form={form} variant="grid" />
      </GreekButtonLabel>
    </Touchable>
  );
});

const useStyles = createStylesHook((colors) => ({
  // No right padding is set: the column's spare width serves as one, and cannot wrap the form.
  cell: {
    paddingLeft: CELL_PADDING,
    flexDirection: 'row',
    alignItems: 'center',
    gap: STAGE_MARK_GAP,
  },
  outline: {
    position: 'absolute',
    inset: 2,
    borderRadius: CORNER.control,
    borderWidth: 1,
    borderColor: colors.accent,
  },
  marked: { backgroundColor: colors.accentTint },
  selected: { borderWidth: 2 },
}));
