/** All that a client sees of a job, as display text. It holds no cost, margin or private note. */
export type QuoteFacts = {
  businessName: string;
  nickname: string;
  date: string;
  notes: string;
  price: string;
};
