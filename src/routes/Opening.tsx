import { Loading } from '../Components/Layout/Loading';
import { Page } from '../Components/Layout/Page';

/** Stands in for a screen that is not ready, and keeps the way back open. */
export function Opening() {
  return (
    <Page title="" scroll={false}>
      <Loading />
    </Page>
  );
}
