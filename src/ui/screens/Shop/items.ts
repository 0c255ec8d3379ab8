import {defineMessages, type MessageDescriptor} from 'react-intl';
import {SHOP_SEARCH_URL} from '../../../device/buildSettings';
import type {ItemIconName} from './ItemIcon';

type ShopItem = {
  id: string;
  title: MessageDescriptor;
  description: MessageDescriptor;
  /** In Korean whatever the app's language, since the shop is Korean. */
  searchQuery: string;
  icon: ItemIconName;
};

export const searchUrl = ({searchQuery}: ShopItem) =>
  SHOP_SEARCH_URL.replace('{query}', encodeURIComponent(searchQuery));

export const SHOP_ITEMS: ShopItem[] = [
  {
    id: 'shoes',
    searchQuery: '워킹화',
    icon: 'directions-walk',
    ...defineMessages({
      title: {id: 'shop.shoes', defaultMessage: 'Walking shoes'},
      description: {
        id: 'shop.shoesDetail',
        defaultMessage: 'Cushioned for long days on pavement',
      },
    }),
  },
  {
    id: 'socks',
    searchQuery: '워킹 양말',
    icon: 'sock',
    ...defineMessages({
      title: {id: 'shop.socks', defaultMessage: 'Walking socks'},
      description: {
        id: 'shop.socksDetail',
        defaultMessage: 'Thick and quick-drying, against blisters',
      },
    }),
  },
  {
    id: 'bottle',
    searchQuery: '휴대용 물병',
    icon: 'water-drop',
    ...defineMessages({
      title: {id: 'shop.bottle', defaultMessage: 'Water bottle'},
      description: {
        id: 'shop.bottleDetail',
        defaultMessage: 'Light enough to carry every day',
      },
    }),
  },
  {
    id: 'battery',
    searchQuery: '보조배터리',
    icon: 'battery-charging-full',
    ...defineMessages({
      title: {id: 'shop.battery', defaultMessage: 'Power bank'},
      description: {
        id: 'shop.batteryDetail',
        defaultMessage: 'Keeps GPS going on a long walk',
      },
    }),
  },
  {
    id: 'bag',
    searchQuery: '러닝 벨트 힙색',
    icon: 'backpack',
    ...defineMessages({
      title: {id: 'shop.bag', defaultMessage: 'Waist pack'},
      description: {
        id: 'shop.bagDetail',
        defaultMessage: 'Holds a phone and keys, hands free',
      },
    }),
  },
  {
    id: 'hat',
    searchQuery: '자외선 차단 모자',
    icon: 'wb-sunny',
    ...defineMessages({
      title: {id: 'shop.hat', defaultMessage: 'Sun hat'},
      description: {
        id: 'shop.hatDetail',
        defaultMessage: 'Shade for summer afternoons',
      },
    }),
  },
  {
    id: 'rain',
    searchQuery: '경량 우비',
    icon: 'umbrella',
    ...defineMessages({
      title: {id: 'shop.rain', defaultMessage: 'Light raincoat'},
      description: {
        id: 'shop.rainDetail',
        defaultMessage: 'Folds small, for the monsoon season',
      },
    }),
  },
  {
    id: 'light',
    searchQuery: '야간 반사 밴드',
    icon: 'flashlight-on',
    ...defineMessages({
      title: {id: 'shop.light', defaultMessage: 'Reflective band'},
      description: {
        id: 'shop.lightDetail',
        defaultMessage: 'Helps drivers see you after dark',
      },
    }),
  },
];
