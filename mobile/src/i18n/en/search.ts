export const search = {
  prompt: 'Name, code or ticker',
  comparePrompt: 'Add a stock to compare',
  clearText: 'Clear search',
  clearRecent: 'Clear',
  sections: { recent: 'Recent', largest: 'Largest companies' },
  empty: {
    title: 'No stock matches “{{text}}”',
    message: 'Try a Korean or English name, a code such as 005930, or initials such as ㅅㅅㅈㅈ.',
  },
};
