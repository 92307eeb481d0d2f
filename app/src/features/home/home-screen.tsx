import { useAtomValue } from 'jotai';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useCounting, useElections } from '../../data/hooks';
import { useText } from '../../preferences/language';
import { onboardedAtom } from '../../preferences/onboarded';
import { IconButton } from '../../ui/button';
import { Stack } from '../../ui/line';
import { TextLink } from '../../ui/link';
import { Screen } from '../../ui/screen';
import { Columns, Section } from '../../ui/section';
import { LoadingState } from '../../ui/states';
import { MunicipalCard } from '../municipal/municipal-card';
import { Onboarding } from '../onboarding/onboarding';
import { contestText, resultsText } from '../results/text';
import { UpcomingCard } from '../scheduled/upcoming-card';
import { StandingsCard } from '../standings/standings-card';
import { ElectionCard } from './election-card';
import { featuredOf } from './featured';
import { homeText } from './text';
import { WatchedRidings } from './watched-ridings';

function FeaturedElections(): ReactNode {
  const text = useText(homeText);
  const { allElections } = useText(resultsText);
  const elections = useElections();
  const { counting, latest } = featuredOf(elections.data ?? [], useCounting());
  const shown = [...counting, ...latest];
  if (shown.length === 0) return elections.state === 'loading' && <LoadingState />;
  return (
    <Section
      title={counting.length > 0 ? text.countingNow : text.latest}
      action={<TextLink label={allElections} to={['Elections']} />}
    >
      <Stack gap="md">
        {shown.map((election) => (
          <ElectionCard key={election.id} election={election} />
        ))}
      </Stack>
    </Section>
  );
}

export function HomeScreen(): ReactNode {
  const text = useText(homeText);
  const { findRiding } = useText(contestText);
  if (!useAtomValue(onboardedAtom)) return <Onboarding />;
  return (
    <Screen
      title={text.title}
      width="wide"
      actions={<IconButton icon={Search} label={findRiding} to={['FindRiding']} />}
    >
      <Columns
        first={
          <>
            <WatchedRidings />
            <FeaturedElections />
          </>
        }
        second={
          <>
            <StandingsCard />
            <UpcomingCard />
            <MunicipalCard />
          </>
        }
      />
    </Screen>
  );
}
