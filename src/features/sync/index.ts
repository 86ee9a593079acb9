export { DataNotices, DemoNotice } from './components/DataNotices';
export { startSync, syncNow, whenCacheLoaded } from './utils/service';
