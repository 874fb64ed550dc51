import { routes } from '@rung/contract';
import { Card, List, Meter, Row, Text } from '@rung/ui';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { hasStatus } from '@/application/errors';
import { downloadClip } from '@/application/filmedSets';
import { QueryStatus } from '@/components/QueryStatus';
import { useApiQuery } from '@/hooks/useApi';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useUserContext } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import type { VideoKey } from '@/types/video';
import { useTransfer } from './useTransfer';

const MB = 2 ** 20;

type ClipDownloadProps = { video: VideoKey; onDownloaded: () => void };

/** Offers a clip that is not on this phone, or says why it cannot. */
export function ClipDownload({ video, onDownloaded }: ClipDownloadProps): ReactNode {
  const context = useUserContext();
  const isOnline = useIsOnline();
  const stored = useApiQuery(routes.getVideo, { id: video.videoId });
  const { transfer, share } = useTransfer();
  const download = useMutation({
    mutationFn: () => downloadClip(context, video, transfer),
    onSuccess: onDownloaded,
  });
  const bytes = stored.data?.clipBytes;

  if (bytes === null || hasStatus(stored.error, 404)) {
    return (
      <List>
        <Row icon="camera-off" title={t('video.clip.gone')} detail={t('video.clip.goneDetail')} />
      </List>
    );
  }
  if (!isOnline) {
    return (
      <List>
        <Row icon="wifi-off" title={t('video.clip.elsewhere')} detail={t('app.offline')} />
      </List>
    );
  }
  if (bytes === undefined) return <QueryStatus query={stored} />;
  if (download.isPending) {
    return (
      <Card>
        <Text variant="emphasis">{t('video.clip.downloading')}</Text>
        <Meter share={share} />
      </Card>
    );
  }
  return (
    <List>
      <Row
        icon="cloud-download"
        iconTone="accent"
        title={t('video.clip.download')}
        value={t('video.clip.size', { megabytes: Math.ceil(bytes / MB) })}
        detail={download.isError ? t('video.clip.downloadFailed') : undefined}
        onPress={() => download.mutate()}
      />
    </List>
  );
}
