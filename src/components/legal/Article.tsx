/** A text in titled parts, under the name of whoever runs this server. */
import { serviceApi } from '@core/api/service';
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { useServerData } from '@/hooks';
import { DetailFrame, Panel, AppText } from '../common';

interface Props {
  title: string;
  /** Paragraphs by heading. */
  parts: Record<string, string[]>;
}

export default function Article({ title, parts }: Props): ReactNode {
  return (
    <DetailFrame title={title} source={useServerData(serviceApi.about, {})}>
      {({ operator: { name, address, email } }) => (
        <>
          <AppText variant="bodyLarge" selectable>
            {t('“We” are {name}, {address}, who run Letcord. Write to us at {email}.', {
              name,
              address,
              email,
            })}
          </AppText>
          {Object.entries(parts).map(([heading, paragraphs]) => (
            <Panel key={heading} title={heading}>
              {paragraphs.map((paragraph) => (
                <AppText key={paragraph} selectable>
                  {paragraph}
                </AppText>
              ))}
            </Panel>
          ))}
        </>
      )}
    </DetailFrame>
  );
}
