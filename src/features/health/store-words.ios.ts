export const STORE_WORDS = {
  name: 'Apple Health',
  request:
    'Next, Apple Health asks what this app may use. It reads blood glucose, steps, workouts and carbs to draw your timeline. It writes only the carbs that you enter and the files that you import.',
  directions: 'In Settings, go to Privacy & Security › Health › Glucose Timeline, and turn on Blood Glucose.',
};
