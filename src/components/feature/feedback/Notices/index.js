import {uniqueId} from 'lodash-es';
import {useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {onNotice} from '../../../../services/notices';
import Overlay from '../../../common/Overlay';
import NoticeCard from '../NoticeCard';

const LINGER_MS = 8000;
const HEADER_ROOM = 60;

const readingMs = text => Math.min(2000 + text.length * 40, 10000);

const TOASTS = {
  notice: ({props, hide}) => <NoticeCard {...props} onDone={hide} />,
};

/** Shows the latest notice as a toast. Each gets a new overlay, which puts it above any open sheet. */
const Notices = () => {
  const [notice, setNotice] = useState(null);
  const {top} = useSafeAreaInsets();

  useEffect(() => onNotice(next => setNotice({...next, id: uniqueId()})), []);

  useEffect(() => {
    if (notice) {
      const text = [notice.title, notice.detail].join(' ');
      // News passes over the header. What may need an answer waits below it, and has buttons.
      const lingers = notice.tone === 'error' || Boolean(notice.action);
      AccessibilityInfo.announceForAccessibility(text);
      Toast.show({
        props: {...notice, lingers},
        topOffset: top + (lingers ? HEADER_ROOM : 2),
        visibilityTime: Math.max(readingMs(text), lingers ? LINGER_MS : 0),
        onHide: () => setNotice(null),
      });
    }
  }, [notice, top]);

  return (
    notice && (
      <Overlay key={notice.id}>
        <Toast config={TOASTS} type="notice" />
      </Overlay>
    )
  );
};

export default Notices;
