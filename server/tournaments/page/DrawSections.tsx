import { t } from '@core/language';
import {
  bracketSections,
  ROUNDS_IN_SECTION,
  type DrawView,
  type GroupView,
  type RoundView,
} from '@core/tournament';
import { chunk } from 'es-toolkit';
import type { ReactNode } from 'react';
import { writeDay } from '../../http/pageDates';
import FixtureBox from './FixtureBox';

interface Props {
  view: DrawView;
  timeZone: string;
}

function Table({ group }: { group: GroupView }): ReactNode {
  return (
    <div className="card">
      <table>
        <thead>
          <tr>
            <th>{group.name}</th>
            <th>{t('standings::Won')}</th>
            <th>{t('standings::Lost')}</th>
            <th>{t('standings::Sets')}</th>
            <th>{t('standings::Games')}</th>
          </tr>
        </thead>
        <tbody>
          {group.rows.map(({ id, name, note, qualifies, won, lost, sets, games }, place) => (
            <tr key={id}>
              <td>
                <span className={qualifies ? 'place through' : 'place'}>{place + 1}</span>
                {name}
                {note && <small>{note}</small>}
              </td>
              <td>{won}</td>
              <td>{lost}</td>
              <td>{`${sets.won}-${sets.lost}`}</td>
              <td>{`${games.won}-${games.lost}`}</td>
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

function Tree({ rounds, timeZone }: { rounds: RoundView[]; timeZone: string }): ReactNode {
  return (
    <div className="bracket" tabIndex={0} role="group" aria-label={t('Bracket')}>
      {rounds.map(({ name, fixtures }) => (
        <div key={name}>
          <h3>{name}</h3>
          <ol>
            {fixtures.map((fixture) => (
              <li key={fixture.no}>
                <FixtureBox fixture={fixture} timeZone={timeZone} />
              </li>
            ))}
          </ol>
        </div>
      ))}
    </div>
  );
}

function Bracket({ view, timeZone }: Props): ReactNode {
  const knockout = view.rounds.filter(({ stage }) => stage === 'knockout');
  return chunk(knockout, ROUNDS_IN_SECTION).flatMap((stage) =>
    bracketSections(stage).map(({ name, rounds }, _, sections) => (
      <section key={rounds[0].fixtures[0].no} className="tree">
        <h2>{sections.length > 1 ? t('Knockout: {section}', { section: name }) : t('Knockout')}</h2>
        <Tree rounds={rounds} timeZone={timeZone} />
      </section>
    )),
  );
}

function Rounds({ view, timeZone, stage }: Props & { stage: 'group' | 'third-place' }): ReactNode {
  return view.rounds
    .filter((round) => round.stage === stage)
    .map(({ name, day, fixtures }) => (
      <section key={name}>
        <h2>{day ? `${name} · ${writeDay(day)}` : name}</h2>
        <div className="grid">
          {fixtures.map((fixture) => (
            <FixtureBox
              key={fixture.no}
              fixture={fixture}
              timeZone={timeZone}
              namesGroup={view.groups.length > 1}
            />
          ))}
        </div>
      </section>
    ));
}

export default function DrawSections(props: Props): ReactNode {
  const { groups } = props.view;
  return (
    <>
      {groups.length > 0 && (
        <section>
          <h2>{t('Standings')}</h2>
          <div className="grid tables">
            {groups.map((group) => (
              <Table key={group.name} group={group} />
            ))}
          </div>
        </section>
      )}
      <Bracket {...props} />
      <Rounds {...props} stage="third-place" />
      <Rounds {...props} stage="group" />
    </>
  );
}
