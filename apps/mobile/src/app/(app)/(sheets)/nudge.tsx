export { NudgeScreen as default } from '../../../features/nudge/NudgeScreen';
