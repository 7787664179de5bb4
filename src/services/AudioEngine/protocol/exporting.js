export default {messages: {}};
