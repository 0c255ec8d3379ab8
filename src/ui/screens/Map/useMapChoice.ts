import {useState} from 'react';
import type {Dong} from '../../../core/boundaries/pack';
import {useServices} from '../../contexts/services';
import type {Shot} from '../../map/camera';
import {dongShot} from '../../map/shots';
import type {MapParams} from '../../routes/params';

/** Where the walker has sent the map (null once they have dragged it), and the open card. */
type Choice = {shot: Shot | null; dong?: Dong};

/**
 * Undefined until the walker takes the camera, and again whenever `news`
 * changes, so that the map opens on what has happened since.
 */
export function useMapChoice(news: string, request: MapParams) {
  const {boundaries} = useServices();
  const [choice, choose] = useState<Choice>();
  const [seen, setSeen] = useState<{news: string; request?: MapParams}>({news});

  if (seen.news !== news || seen.request !== request) {
    const isAsked = request && request !== seen.request;
    const dong = isAsked && boundaries.dongByCode(request.dong);
    setSeen({news, request});
    choose(dong ? {dong, shot: dongShot(boundaries, dong)} : undefined);
  }
  return [choice, choose] as const;
}
