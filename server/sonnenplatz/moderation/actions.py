"""The kinds of moderation actions."""

from sonnenplatz.moderation.models import ModerationAction

# These resolve a report without a measure. Their reason is addressed to the reporters.
DISMISSAL_ACTIONS = {ModerationAction.DISMISS_REPORT, ModerationAction.CLOSE_REPORT}

REMOVAL_ACTIONS = {
    ModerationAction.REMOVE_LISTING,
    ModerationAction.REMOVE_POST,
    ModerationAction.REMOVE_MESSAGE,
    ModerationAction.REMOVE_RATING,
    ModerationAction.REMOVE_EVENT_ENTRY,
}

# These restrict a user. Their reason is addressed to that user.
MEASURE_ACTIONS = {
    *REMOVAL_ACTIONS,
    ModerationAction.REVOKE_PROOF,
    ModerationAction.SUSPEND_USER,
    ModerationAction.WITHDRAW_BADGE,
}

# These have no undo.
FINAL_ACTIONS = {ModerationAction.REVOKE_PROOF}
