export interface DocumentInfo {
  id: string;
  title: string;
  updatedAt: string;
}

export interface MarkdownDoc extends DocumentInfo {
  content: string;
}
