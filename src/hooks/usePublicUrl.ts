import { serviceApi } from '@core/api/service';
import { useServerData } from './useServerData';

/** What a shared link starts with; nothing until the server has said. */
export function usePublicUrl(): string | undefined {
  return useServerData(serviceApi.about, {}).data?.publicUrl;
}
