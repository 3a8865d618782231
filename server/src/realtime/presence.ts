import { markSeen } from '../services/accounts/presence';
import { agentPeers } from './peers';

/** An open socket keeps an agent on shift while they read and make no request. */
export async function markConnectedAgentsSeen(): Promise<void> {
  const sessionIds = agentPeers().map(({ caller }) => caller.sessionId);
  if (sessionIds.length > 0) await markSeen(sessionIds);
}
