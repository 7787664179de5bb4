import {withParamValue} from '../../music/params/resolve';
import {defineEdit} from '../slices/song';

/** Payload: `{trackId, paramId, value}`, in real units. */
export const paramSet = defineEdit('paramSet', withParamValue);
