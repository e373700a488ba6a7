import {useCallback} from 'react';
import {Loaded} from '../components/common';
import {TopBar} from '../components/layout';
import {VersionList, VersionView} from '../components/versions';
import {describeMoment} from '../domain/versions/snapshotWording';
import {listVersions, nameOfOpenFile} from '../stores/workspace';
import type {StackProps} from './routes';

export default function VersionsScreen({
  navigation,
  route,
}: StackProps<'Versions'>) {
  const {fileId, version} = route.params;
  const name = nameOfOpenFile(fileId);
  const load = useCallback(() => listVersions(fileId), [fileId]);

  return (
    <>
      <TopBar
        title={
          version ? describeMoment(version.createdAt, Date.now()) : 'Versions'
        }
        detail={name}
        onBack={navigation.goBack}
      />
      {version ? (
        <VersionView
          name={name}
          version={version}
          onRestored={() => navigation.pop(2)}
        />
      ) : (
        <Loaded load={load} failure="The versions could not be listed">
          {versions => (
            <VersionList
              versions={versions}
              onOpen={chosen =>
                navigation.push('Versions', {fileId, version: chosen})
              }
            />
          )}
        </Loaded>
      )}
    </>
  );
}
