export interface ChatRepository {}
