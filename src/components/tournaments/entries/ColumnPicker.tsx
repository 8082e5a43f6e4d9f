/** Says which of a sheet's columns are read, and lets the organiser pick others. It opens when they are unclear. */
import { t, translatedTable } from '@core/language';
import type { Discipline } from '@core/profile';
import type { ColumnRole, Sheet, SheetLayout } from '@core/tournament';
import tableColumn from '@iconify-icons/mdi/view-column-outline';
import { omitBy } from 'es-toolkit/object';
import { useState, type ReactNode } from 'react';
import { dotted } from '@/services/format';
import { ChipChoices, ItemRow, Panel, SwitchRow } from '../../common';

interface Props {
  /** As it was guessed. */
  sheet: Sheet;
  picked?: SheetLayout;
  discipline: Discipline;
  onChange: (layout: SheetLayout) => void;
}

const ROLE_NAMES: Record<ColumnRole, string> = translatedTable(() => ({
  name: t('Name or first name'),
  surname: t('Surname'),
  secondSurname: t('Second surname'),
  partner: t('Partner’s name or first name'),
  partnerSurname: t('Partner’s surname'),
  partnerSecondSurname: t('Partner’s second surname'),
  seed: t('Seed'),
}));
const ROLES: Record<Discipline, ColumnRole[]> = {
  singles: ['name', 'surname', 'secondSurname', 'seed'],
  doubles: [
    'name',
    'surname',
    'secondSurname',
    'partner',
    'partnerSurname',
    'partnerSecondSurname',
    'seed',
  ],
};
/** Offered only for a sheet whose headings name them. */
const RARE_ROLES: ColumnRole[] = ['secondSurname', 'partnerSecondSurname'];
const LONGEST_LABEL = 24;

const shorten = (label: string): string =>
  label.length > LONGEST_LABEL ? `${label.slice(0, LONGEST_LABEL)}…` : label;

export default function ColumnPicker({ sheet, picked, discipline, onChange }: Props): ReactNode {
  const [isAskedFor, setAskedFor] = useState(false);
  const { headerLine, topLine, columns, choices } = { ...sheet, ...picked };
  const roles = ROLES[discipline].filter(
    (role) => !RARE_ROLES.includes(role) || sheet.columns[role] !== undefined,
  );
  const options = choices.map(({ column, label }) => ({ value: column, label: shorten(label) }));

  function pick(role: ColumnRole, column: number | null): void {
    const others = omitBy(columns, (taken) => taken === column);
    onChange({ headerLine, columns: { ...others, [role]: column ?? undefined } });
  }

  if (!isAskedFor && !sheet.isUnclear) {
    const read = roles.map((role) => options.find(({ value }) => value === columns[role])?.label);
    return (
      <Panel tight>
        <ItemRow
          icon={tableColumn}
          title={t('Change the columns')}
          detail={dotted(...read)}
          onPress={() => setAskedFor(true)}
        />
      </Panel>
    );
  }
  return (
    <Panel title={t('Columns')}>
      <SwitchRow
        label={t('Line {line} holds headings', { line: topLine })}
        value={headerLine === topLine}
        onChange={(isOn) => onChange({ headerLine: isOn ? topLine : 0, columns })}
      />
      {roles.map((role) => (
        <ChipChoices<number | null>
          key={role}
          label={ROLE_NAMES[role]}
          options={
            role === 'name' ? options : [{ value: null, label: t('column::None') }, ...options]
          }
          value={columns[role] ?? null}
          onChange={(column) => pick(role, column)}
        />
      ))}
    </Panel>
  );
}
