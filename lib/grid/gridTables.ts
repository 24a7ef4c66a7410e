import { FEATURE_VALUES, type FeatureName, type Features } from '@/lib/grammar/features';
import { FEATURE_LABELS, listLabels } from '@/lib/grammar/labels';
import type { Form } from '@/lib/lexicon/forms';

import {
  formatTitle,
  getColumnLabel,
  getRowLabel,
  getTableShape,
  TABLE_SHAPES,
  type TableShape,
} from './tableShapes';

interface GridRow {
  /** Empty in a table of infinitives or undeclined participles, which has one row. */
  label: string;
  /** One entry per column; null where the paradigm has no form. */
  cells: (Form | null)[];
}

interface GridRowGroup {
  /** Null for the only group of a table. */
  title: string | null;
  rows: GridRow[];
}

export interface GridTable {
  /** The tense, the degree, or "Strong" or "Weak". Empty if the paradigm has no such division. */
  section: string;
  /** Unique within a grid. */
  title: string;
  columnLabels: string[];
  groups: GridRowGroup[];
}

/** Forms that agree in some features. `features` are those of the first form. */
interface Partition {
  features: Features;
  forms: Form[];
}

const SECTION_FEATURES: FeatureName[] = ['tense', 'degree', 'variant'];
/** Names a chip only. The tables of the positive degree are plainly "Singular" and "Plural". */
const POSITIVE_SECTION = 'Positive';

/** Arranges the forms of one inflected lemma in grammar order, with no empty row or column. */
export function createGridTables(forms: Form[]): GridTable[] {
  return partitionForms(forms, SECTION_FEATURES).flatMap((section) => {
    const sectionTitle = formatTitle(getSectionWords(section.features, forms));
    return Object.values(TABLE_SHAPES).flatMap((shape) => {
      const shapeForms = section.forms.filter((form) => getTableShape(form) === shape);
      return partitionForms(shapeForms, shape.table).map((table) =>
        createTable(sectionTitle, table, shape),
      );
    });
  });
}

function getSectionWords({ tense, degree, variant }: Features, lemmaForms: Form[]): string[] {
  if (tense) return [variant ? 'second' : '', FEATURE_LABELS.tense[tense]];
  if (lemmaForms.some((form) => form.features.degree)) return [degree ?? POSITIVE_SECTION];
  if (lemmaForms.some((form) => form.features.variant)) return [variant ? 'weak' : 'strong'];
  return [];
}

function createTable(section: string, table: Partition, shape: TableShape): GridTable {
  const columns = partitionForms(table.forms, shape.column);
  const groups = partitionForms(table.forms, shape.group);
  const hasGroupTitles = groups.length > 1;
  if (hasGroupTitles && partitionForms(table.forms, shape.row).length === 1) {
    // A tense with one voice names it in the title, and has a row per mood instead of a group.
    const tableFeatures = [...shape.table, ...shape.row];
    return createTable(section, table, {
      ...shape,
      table: tableFeatures,
      group: [],
      row: shape.group,
    });
  }

  const titleFeatures = hasGroupTitles ? shape.table : [...shape.table, ...shape.group];
  const titleWords = [
    section === POSITIVE_SECTION ? '' : section,
    ...listLabels(table.features, titleFeatures),
  ];
  if (shape === TABLE_SHAPES.nominal) titleWords.push(table.features.gender ? 'noun' : 'forms');

  return {
    section,
    title: formatTitle(titleWords),
    columnLabels: columns.map((column) => getColumnLabel(column.features, shape)),
    groups: groups.map((group) => ({
      title: hasGroupTitles ? formatTitle(listLabels(group.features, shape.group)) : null,
      rows: partitionForms(group.forms, shape.row).map((row) => ({
        label: getRowLabel(row.features, shape),
        cells: columns.map(
          (column) => row.forms.find((form) => column.forms.includes(form)) ?? null,
        ),
      })),
    })),
  };
}

/** Splits `forms` by each feature of `names` in turn. The forms that lack a feature come first. */
function partitionForms(forms: Form[], [name, ...otherNames]: FeatureName[]): Partition[] {
  const [firstForm] = forms;
  if (firstForm === undefined) return [];
  if (name === undefined) return [{ features: firstForm.features, forms }];
  return [undefined, ...FEATURE_VALUES[name]].flatMap((value) => {
    const matchingForms = forms.filter((form) => form.features[name] === value);
    return partitionForms(matchingForms, otherNames);
  });
}
