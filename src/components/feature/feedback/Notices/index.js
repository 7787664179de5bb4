import {uniqueId} from 'lodash-es';
import {useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {onNotice} from '../../../../services/notices';
import Overlay from '../../../common/Overlay';
import NoticeCard from '../NoticeCard';

const BRIEF_MS = 3500;
const LONG_MS = 8000;
/** Clears the header, so that Back and Undo stay in sight. */
const HEADER_ROOM = 60;

const TOASTS = {
  notice: ({props, hide}) => <NoticeCard {...props} onDone={hide} />,
};

/** Shows the latest notice as a toast. Each gets a new overlay, which puts it above any open sheet. */
const Notices = () => {
  const [notice, setNotice] = useState(null);
  const insets = useSafeAreaInsets();

  useEffect(() => onNotice(next => setNotice({...next, id: uniqueId()})), []);

  useEffect(() => {
    if (notice) {
      const {tone, title, detail, action} = notice;
      AccessibilityInfo.announceForAccessibility([title, detail].join(' '));
      Toast.show({
        props: notice,
        visibilityTime:
          tone === 'error' || detail || action ? LONG_MS : BRIEF_MS,
        onHide: () => setNotice(null),
      });
    }
  }, [notice]);

  return (
    notice && (
      <Overlay key={notice.id}>
        <Toast
          config={TOASTS}
          type="notice"
          topOffset={insets.top + HEADER_ROOM}
        />
      </Overlay>
    )
  );
};

export default Notices;
