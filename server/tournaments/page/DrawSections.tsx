import { t } from '@core/language';
import {
  bracketSections,
  ROUNDS_IN_SECTION,
  type DrawView,
  type GroupView,
  type RoundView,
  type Stage,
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
          {group.rows.map(({ id, name, note, move, qualifies, won, lost, sets, games }, place) => (
            <tr key={id}>
              <td>
                <span className={qualifies ? 'place through' : 'place'}>{place + 1}</span>
                {name}
                {move && (
                  <b role="img" aria-label={move === 'up' ? t('box::Up') : t('box::Down')}>
                    {move === 'up' ? ' ↑' : ' ↓'}
                  </b>
                )}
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

function Bracket({
  view,
  timeZone,
  stage,
  title,
}: Props & { stage: Stage; title: string }): ReactNode {
  const knockout = view.rounds.filter((round) => round.stage === stage);
  return chunk(knockout, ROUNDS_IN_SECTION).flatMap((part) =>
    bracketSections(part).map(({ name, rounds }, _, sections) => (
      <section key={rounds[0].fixtures[0].no} className="tree">
        <h2>{sections.length > 1 ? `${title}: ${name}` : title}</h2>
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
              caption={view.groups.length > 1 ? fixture.groupName : undefined}
            />
          ))}
        </div>
      </section>
    ));
}

function Tables({ title, groups }: { title: string; groups: GroupView[] }): ReactNode {
  if (groups.length === 0) return null;
  return (
    <section>
      <h2>{title}</h2>
      <div className="grid tables">
        {groups.map((group) => (
          <Table key={group.name} group={group} />
        ))}
      </div>
    </section>
  );
}

export default function DrawSections(props: Props): ReactNode {
  const { groups, pastRounds } = props.view;
  return (
    <>
      <Tables title={t('Standings')} groups={groups} />
      <Bracket {...props} stage="knockout" title={t('Knockout')} />
      <Rounds {...props} stage="third-place" />
      <Bracket {...props} stage="consolation" title={t('Consolation')} />
      <Rounds {...props} stage="group" />
      {pastRounds.map((round) => (
        <Tables
          key={round.name}
          title={`${t('Standings')} · ${round.name}`}
          groups={round.groups}
        />
      ))}
    </>
  );
}
