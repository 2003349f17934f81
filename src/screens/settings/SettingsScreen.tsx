import type { ReactElement } from 'react';
import type { ScreenProps } from '../../app/navigation/routes';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Card } from '../../components/ui/Card';
import { ListGroup, ListRow } from '../../components/ui/ListRow';
import { DataCard } from './components/DataCard';
import { MoveCard } from './components/MoveCard';
import { PrivacyCard } from './components/PrivacyCard';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  return (
    <ScrollScreen title="Settings">
      <MoveCard />
      <PrivacyCard />
      <Card>
        <ListGroup>
          <ListRow
            icon="information"
            tone="info"
            title="About Handback"
            subtitle="What the app does and doesn’t do"
            onPress={() => navigation.navigate('About')}
          />
        </ListGroup>
      </Card>
      <DataCard />
    </ScrollScreen>
  );
}
