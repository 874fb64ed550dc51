export type VideoKey = { sessionId: string; videoId: string };
