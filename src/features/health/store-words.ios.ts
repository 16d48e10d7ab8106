export const STORE_WORDS = {
  name: 'Apple Health',
  request:
    'Next, Apple Health asks what this app may use. It reads blood glucose, steps and workouts to draw your timeline, and carbs to find its own. It writes only the carbs that you enter and the files that you import.',
  directions: 'In Settings, go to Privacy & Security › Health › Glucose Timeline, and turn on Blood Glucose.',
  carbDirections: 'In Settings, go to Privacy & Security › Health › Glucose Timeline, and turn on Carbohydrates.',
  history:
    'Apple Health may be sharing only recent data. In Settings, go to Privacy & Security › Health › Glucose Timeline, and allow your full history.',
};
