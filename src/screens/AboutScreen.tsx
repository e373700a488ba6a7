import {SectionLabel} from '../components/common';
import {TopBar} from '../components/layout';
import {AboutCard, LicenceList} from '../components/settings';
import type {StackProps} from './routes';

export default function AboutScreen({navigation}: StackProps<'About'>) {
  return (
    <>
      <TopBar title="About" detail="Settings" onBack={navigation.goBack} />
      <LicenceList
        header={
          <>
            <AboutCard />
            <SectionLabel>Open-source licences</SectionLabel>
          </>
        }
      />
    </>
  );
}
