import type { RouteParams } from '@/navigation/routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
