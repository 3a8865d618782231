import axios from 'axios';
import { API_URL } from '../config/server-address';
import { noteServerTime } from './clock';

export const http = axios.create({
  baseURL: API_URL,
  timeout: 20_000,
  // A list travels as a repeated name, with no brackets.
  paramsSerializer: { indexes: null },
});

http.interceptors.response.use((response) => {
  noteServerTime(String(response.headers.date));
  return response;
});
