export interface PushToken {
    /** The token stops receiving pushes when this session ends. */
    sessionId: string;
    token: string;
    platform: 'ios' | 'android';
}

export interface PushPayload {
    title: string;
    body: string;
    /** The screen that the app opens when the push is tapped. */
    data: {
        screen: 'leaderboard' | 'chat';
        boardId: string;
        puzzleDay?: number;
    };
}

export interface PushGateway {
    register(token: PushToken): Promise<void>;
    /** Rejects if the send should be retried. */
    send(userId: string, payload: PushPayload): Promise<void>;
}
