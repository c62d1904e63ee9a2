import { useMutation, useQuery } from '@tanstack/react-query';

import { invitationCalls } from '../api/invitations';
import { useSession } from '../store/session';

/** The address that a new server printed: whether it is still open, and accepting it. */
export function useCuratorInvitation(token) {
    const check = useQuery({
        queryKey: ['invitation', token],
        queryFn: () => invitationCalls.check(token),
    });
    const accept = useMutation({
        mutationFn: () => invitationCalls.accept(token),
        onSuccess(profile) {
            if (useSession.getState().profile?.id === profile.id) useSession.setState({ profile });
        },
    });
    return { check, accept };
}
