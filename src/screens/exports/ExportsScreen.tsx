import type { ReactElement } from 'react';
import type { ScreenProps } from '../../app/navigation/routes';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Banner } from '../../components/ui/Banner';
import { Card } from '../../components/ui/Card';
import { ListGroup, ListRow } from '../../components/ui/ListRow';
import { BackupCard } from './components/BackupCard';

export function ExportsScreen({
  navigation,
}: ScreenProps<'Exports'>): ReactElement {
  return (
    <ScrollScreen title="Reports & backup">
      <Banner
        icon="lock-open-outline"
        tone="warning"
        message="Exported files are not encrypted. Keep them somewhere you trust."
      />
      <BackupCard />
      <Card title="Reports">
        <ListGroup>
          <ListRow
            icon="document-text"
            tone="secondary"
            title="Closure report"
            subtitle="A PDF of steps, payments and file names"
            onPress={() =>
              navigation.navigate('TaskSelection', { output: 'report' })
            }
          />
          <ListRow
            icon="archive"
            tone="info"
            title="Evidence pack"
            subtitle="The report and original files in one ZIP"
            onPress={() =>
              navigation.navigate('TaskSelection', { output: 'archive' })
            }
          />
        </ListGroup>
      </Card>
    </ScrollScreen>
  );
}
