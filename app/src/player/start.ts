import { beforeSignOut, useAccount } from '@store/account';
import { useNetwork } from '@store/network';
import { closePlayer, reloadItem } from './controls';
import { videoQuery } from './source';
import { usePlayer } from './state';
import { followSystem } from './system';

function followCellularLimit(): void {
  let limit = videoQuery().max;
  const check = () => {
    const { max } = videoQuery();
    if (max === limit) return;
    limit = max;
    if (usePlayer.getState().item?.mediaKind === 'video') reloadItem();
  };
  useNetwork.subscribe(check);
  useAccount.subscribe(check);
}

export function startPlayer(): void {
  beforeSignOut(closePlayer);
  followCellularLimit();
  followSystem();
}
